export const trigger = jest.fn();
