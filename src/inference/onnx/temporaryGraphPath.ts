/** A graph is kept beside its weights only while its session opens, so a kill can leave it behind. */
export function getTemporaryGraphPath(weightsPath: string): string {
  return `${weightsPath}.onnx`;
}
