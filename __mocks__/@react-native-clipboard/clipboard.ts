export default { setString: jest.fn() };
