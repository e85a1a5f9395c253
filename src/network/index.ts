export * from './network';
export * from './networkActivity';
export * from './waitForDelay';
