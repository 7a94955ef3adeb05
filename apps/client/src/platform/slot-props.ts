type NoProps = Record<never, never>;

/** The places in one feature's screens, or the shell's, that other features can fill. */
export interface SlotProps {
  /** Before a screen's own actions, in headers on phones. */
  'header.actions': NoProps;
  'topBar.center': NoProps;
  /** Under every module, as the call bar is. */
  'shell.footer': NoProps;
  /** Mounted once while signed in, over everything. */
  'shell.overlay': NoProps;
  'settings.section': NoProps;
}

export type SlotName = keyof SlotProps;
