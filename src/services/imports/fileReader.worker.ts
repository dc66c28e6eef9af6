import { expose } from 'comlink'
import { ImportFileReader } from '@/utils/imports/fileReader'

expose(new ImportFileReader(async (name) => (await import(`../../utils/imports/kinds/${name}.ts`)).default))
