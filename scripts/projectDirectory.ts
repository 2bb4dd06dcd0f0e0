import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '..');
