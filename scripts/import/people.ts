export { default } from '@/utils/imports/kinds/people'
