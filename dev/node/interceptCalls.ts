export interface ServiceCall {
  /** The service, connection or session that has the method. */
  owner: object;
  methodName: string;
  parameters: unknown[];
  /** Calls the original method, with `parameters` unless others are given. */
  invoke(parameters?: unknown[]): Promise<unknown>;
}

export type CallInterceptor = (call: ServiceCall) => Promise<unknown>;

export function hasMethods(value: unknown): value is Record<string, unknown> {
  const isPlainObject = Object.prototype.toString.call(value) === '[object Object]';
  return (
    isPlainObject && Object.values(value as object).some(member => typeof member === 'function')
  );
}

/** Sends each method call on `value`, or on a connection or session that it returns, to `interceptor`. */
export function interceptCalls<Value>(value: Value, interceptor: CallInterceptor): Value {
  if (!hasMethods(value)) return value;
  const owner = value;

  function wrapMember(methodName: string): unknown {
    const member = owner[methodName];
    if (typeof member !== 'function') return interceptCalls(member, interceptor);
    return async (...parameters: unknown[]) => {
      const result = await interceptor({
        owner,
        methodName,
        parameters,
        invoke: async (values = parameters) => member.apply(owner, values),
      });
      return interceptCalls(result, interceptor);
    };
  }

  return Object.fromEntries(Object.keys(owner).map(name => [name, wrapMember(name)])) as Value;
}
