export { WorkspaceLayout as default } from '#platform/shell/workspace-layout.tsx';
