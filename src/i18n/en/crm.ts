export const crm = {} as const;

export const crmErrors = {} as const;
