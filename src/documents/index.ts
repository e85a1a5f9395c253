export * from './documentErrors';
export * from './extractPages';
