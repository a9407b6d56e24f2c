export const types = {
  csv: 'public.comma-separated-values-text',
  images: 'public.image',
  plainText: 'public.plain-text',
  xls: 'com.microsoft.excel.xls',
  xlsx: 'org.openxmlformats.spreadsheetml.sheet',
};
export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };
export const isErrorWithCode = (error: object) => 'code' in error;

/** The user cancels, unless a test says what they pick. */
export const pick = jest.fn(async (): Promise<object[]> => {
  throw Object.assign(new Error('Cancelled'), { code: 'OPERATION_CANCELED' });
});
