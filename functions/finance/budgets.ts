import { departmentsNamed, planImport } from '@/utils/budget/planImport'
import { planSave } from '@/utils/budget/planSave'
import type { Budget } from '@/utils/model/budget'
import type { Department } from '@/utils/model/people'
import type { Handler } from '../core/context'
import { changeBook, readBook } from './book'

export const saveBudget: Handler<'saveBudget'> = async (input, context) => {
  const [department, edited] = await Promise.all([
    context.read.find<Department>('departments', input.departmentId),
    input.id ? context.read.get<Budget>('budgets', input.id) : null,
  ])
  const departmentIds = [input.departmentId, edited?.departmentId ?? input.departmentId]
  const scope = { departmentIds, newStarts: edited ? [] : [input.periodStart] }
  return changeBook(context, scope, (book) => planSave(book, department, input))
}

export const importBudgets: Handler<'importBudgets'> = async ({ rows, dryRun }, context) => {
  const { read, today } = context
  const departments = await read.query<Department>('departments', (all) => all)
  const scope = {
    departmentIds: rows.flatMap((row) => departmentsNamed(departments, row.department).map(({ id }) => id)),
    newStarts: rows.map((row) => row.periodStart ?? today),
  }
  if (dryRun) return planImport(await readBook(context, read, scope), departments, rows, today).result
  return changeBook(context, scope, (book) => planImport(book, departments, rows, today))
}
