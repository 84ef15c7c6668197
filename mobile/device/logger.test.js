import { logger } from './logger.js';

afterEach(() => jest.restoreAllMocks());

test('writes the message and the error to the console', () => {
  const consoleWarn = jest.spyOn(console, 'warn').mockImplementation();
  const error = new Error('ENOSPC');

  logger.warn('Failed to write the file.', error);

  expect(consoleWarn).toHaveBeenCalledWith('Failed to write the file.', error);
});
