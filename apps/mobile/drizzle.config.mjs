export default { dialect: 'sqlite', schema: './src/data/schema/index.ts', out: './drizzle' };
