import { Button, Dialog, DialogActions } from '../components/index.js';
import styles from './ShortcutsDialog.module.css';

const SHORTCUTS = [
  ['Search', '/'],
  ['Move through the list', '↑', '↓'],
  ['Open the selected link', 'Enter'],
  ['Leave the search, or close details', 'Esc'],
  ['Show details', 'D'],
  ['Copy the address', 'C'],
  ['Favorite', 'F'],
  ['Edit', 'E'],
  ['Pin', 'Shift', 'P'],
  ['Lock', 'Shift', 'L'],
  ['Delete', 'Delete'],
  ['Undo or retry', 'Z'],
  ['Create a link', 'N'],
  ['Show this list', '?'],
];

export function ShortcutsDialog({ onClose }) {
  return (
    <Dialog title="Keyboard shortcuts" onClose={onClose}>
      <dl className={styles.list}>
        {SHORTCUTS.map(([label, ...keys]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>
              {keys.map((key) => (
                <kbd key={key}>{key}</kbd>
              ))}
            </dd>
          </div>
        ))}
      </dl>
      <DialogActions>
        <Button onClick={onClose}>Close</Button>
      </DialogActions>
    </Dialog>
  );
}
