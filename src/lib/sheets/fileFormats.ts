// The only entry point for dynamic imports. With one for each function, Metro would load their shared
// dependency, fflate, at startup.
export { readSheets } from './readSheets';
export { writeWorkbook } from './writeWorkbook';
