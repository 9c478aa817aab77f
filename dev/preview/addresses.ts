export const API_URL = `http://${location.hostname}:${import.meta.env.API_PORT}`;
export const INBOX_URL = `http://${location.hostname}:${import.meta.env.INBOX_PORT}`;
