export * from './network';
export * from './networkActivity';
export * from './parseHttpUrl';
export * from './runWithTimeout';
export * from './waitForDelay';
