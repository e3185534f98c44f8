export { CatalogueScreen as default } from '@/features/calculators/catalogue-screen';
