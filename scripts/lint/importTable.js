import { dirname, relative, resolve, sep } from 'node:path'
import { fileURLToPath } from 'node:url'

const root = fileURLToPath(new URL('../..', import.meta.url))

/** What the code in each folder may import, besides its own folder. */
const MAY_IMPORT = {
  'src/utils': [],
  'src/services': ['src/utils'],
  'src/composables': ['src/services', 'src/utils'],
  'src/components': ['src/utils'],
  'src/pages': ['src/components', 'src/composables', 'src/utils'],
  functions: ['src/utils'],
}

/** Libraries that only some folders may import. */
const LIBRARIES = [
  { pattern: /^(firebase(\/|$)|@firebase\/|@capacitor(-firebase)?\/)/, only: ['src/services'] },
  { pattern: /^(firebase-(admin|functions)(\/|$)|node:)/, only: ['functions'] },
  {
    pattern: /^(vue(-[\w-]+)?|pinia|@ionic|@vueuse)(\/|$)/,
    only: ['src/composables', 'src/components', 'src/pages'],
  },
]

function folderOf(file) {
  const [top, second] = relative(root, file).split(sep)
  return top === 'src' ? `src/${second}` : top
}

function problemWith(specifier, file) {
  const from = folderOf(file)
  if (!specifier.startsWith('.') && !specifier.startsWith('@/')) {
    const library = LIBRARIES.find(({ pattern }) => pattern.test(specifier))
    return library && !library.only.includes(from) ? `Only ${library.only.join(', ')} may import ${specifier}.` : null
  }
  const to = folderOf(resolve(dirname(file), specifier.replace(/^@\//, `${root}src/`)))
  return to === from || MAY_IMPORT[from].includes(to) ? null : `${from} may not import ${to}.`
}

/** An ESLint rule: holds static imports, re-exports and lazy imports to the tables above. */
export const importTable = {
  create(context) {
    const folder = folderOf(context.filename)
    if (!(folder in MAY_IMPORT)) {
      const isStrayFolder = /^src\/[^.]+$/.test(folder)
      return isStrayFolder
        ? { Program: (node) => context.report({ node, message: `${folder} is not in the layout.` }) }
        : {}
    }
    const check = ({ source }) => {
      const message = typeof source?.value === 'string' && problemWith(source.value, context.filename)
      if (message) context.report({ node: source, message })
    }
    return {
      ImportDeclaration: check,
      ImportExpression: check,
      ExportAllDeclaration: check,
      ExportNamedDeclaration: check,
    }
  },
}
