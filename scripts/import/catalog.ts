export { default } from '@/utils/imports/kinds/catalog'
