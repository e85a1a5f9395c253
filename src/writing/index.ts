export * from './listCorrections';
export * from './runWritingAction';
