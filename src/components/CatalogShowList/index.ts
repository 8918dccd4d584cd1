export { CatalogShowList } from './CatalogShowList';
