export const alertId = (number) => `anvisa-${number}`;
