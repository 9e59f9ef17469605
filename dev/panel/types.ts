export interface PanelControl {
  label: string;
  isOn?: boolean;
  /** A string result is shown in the panel. */
  runAction: () => unknown;
}

export interface PanelSection {
  title: string;
  controls: PanelControl[];
}

export interface PanelProps {
  /** Called on every render, so that it can read the fakes. */
  listSections: () => PanelSection[];
}
