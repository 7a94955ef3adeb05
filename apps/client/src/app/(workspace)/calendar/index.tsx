export { ModuleIndex as default } from '#platform/shell/module-layout.tsx';
