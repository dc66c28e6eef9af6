export { default } from '@/utils/imports/kinds/budgets'
