import { convertToReadingOrder } from './reorderText';

it.each(['555 201 3344', '$12.50', '/391317'])(
  'keeps the order of %s, which has no letters',
  line => {
    expect(convertToReadingOrder(line)).toBe(line);
  }
);
