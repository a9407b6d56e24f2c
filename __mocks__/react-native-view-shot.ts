export const captureRef = jest.fn(async () => 'aW1hZ2U=');
