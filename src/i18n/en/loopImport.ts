export const loopImport = {} as const;
