export default {
  dialect: 'postgresql',
  casing: 'snake_case',
  schema: './server/src/storage/schema/*.ts',
  out: './server/migrations',
};
