export * from './network';
export * from './networkActivity';
export * from './parseHttpUrl';
export * from './parseRetryAfterMs';
export * from './runWithTimeout';
export * from './waitForDelay';
