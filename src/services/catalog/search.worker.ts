import { expose } from 'comlink'
import { CatalogIndex } from '@/utils/catalog/search/catalogIndex'

expose(new CatalogIndex())
