export default { open: jest.fn(async () => ({ success: true })) };
