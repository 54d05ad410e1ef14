import { Chip, ChipRow } from './Chip.jsx';

function scrollIntoView(element) {
  element?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
}

/** `items` are `{ label, to, isCurrent }`. */
export function NavigationChips({ label, items, className }) {
  return (
    <ChipRow as="nav" aria-label={label} isScrollable className={className}>
      {items.map((item) => (
        <Chip
          key={item.label}
          to={item.to}
          isSelected={item.isCurrent}
          aria-current={item.isCurrent && 'page'}
          ref={item.isCurrent ? scrollIntoView : undefined}
        >
          {item.label}
        </Chip>
      ))}
    </ChipRow>
  );
}
