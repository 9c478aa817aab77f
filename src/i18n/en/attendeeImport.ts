export const attendeeImport = {} as const;

export const attendeeImportErrors = {} as const;
