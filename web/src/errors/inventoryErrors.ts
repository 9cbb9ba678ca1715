import type { ErrorMessages } from './describeError';

export const inventoryErrors: ErrorMessages = {
  part_number_taken: 'Another part, possibly an archived one, has this part number.',
  unit_in_use: 'The unit cannot change once stock has been recorded. Add a new part instead.',
  same_location: 'Choose a different location.',
  insufficient_stock: 'That location does not have this many. Receive or count its stock first.',
};
