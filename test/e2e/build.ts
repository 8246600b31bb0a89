export { buildWebApp as default } from '@test/support/webApp';
