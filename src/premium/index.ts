export * from './premiumService';
