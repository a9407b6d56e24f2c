export const activate = jest.fn();
export const deactivate = jest.fn();
