export const logger = {
  warn(message, error) {
    console.warn(message, error);
  },
};
