import { findByName } from '@hopword/core';
import { mdiClose, mdiPlus, mdiPound } from '@mdi/js';
import { useEffect, useId, useRef, useState } from 'react';
import { Chip, Field, Icon } from '../../../components/index.js';
import styles from './TagPicker.module.css';

const MAX_SUGGESTIONS = 6;

/** The tag with exactly the typed name comes first, and the offer to add one comes last. */
function listOptions({ query, suggestedTags, newName }) {
  const exactTag = findByName(suggestedTags, query);
  const tags = exactTag
    ? [exactTag, ...suggestedTags.filter((tag) => tag !== exactTag)]
    : suggestedTags;
  return tags.slice(0, MAX_SUGGESTIONS).concat(newName ? { name: newName } : []);
}

/** A combobox that searches or adds tags. `selection` comes from `useTagSelection`. */
export function TagPicker({ selection }) {
  const { query, selectedTags, error } = selection;
  const listId = useId();
  const listRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);
  const [activeIndex, setActiveIndex] = useState(0);
  const options = listOptions(selection);
  const activeOption = isOpen && options[activeIndex];

  useEffect(() => {
    if (isOpen) listRef.current.scrollIntoView({ block: 'nearest' });
  }, [isOpen]);

  function setListOpen(isListOpen) {
    setIsOpen(isListOpen);
    setActiveIndex(0);
  }

  function selectOption(tag) {
    selection.selectTag(tag);
    setListOpen(false);
  }

  function moveActiveOption(offset) {
    if (activeOption) setActiveIndex((activeIndex + offset + options.length) % options.length);
    else setListOpen(true);
  }

  function handleChange({ target }) {
    selection.changeQuery(target.value);
    setListOpen(!target.value.endsWith(','));
  }

  function handleKeyDown(event) {
    const keyHandlers = {
      ArrowDown: () => moveActiveOption(1),
      ArrowUp: () => moveActiveOption(-1),
      Enter: activeOption && (() => selectOption(activeOption)),
      Escape: () => setListOpen(false),
      Backspace:
        !query && selectedTags.length > 0 && (() => selection.removeTag(selectedTags.at(-1))),
    };
    const isModified = event.ctrlKey || event.metaKey || event.nativeEvent.isComposing;
    if (isModified || !keyHandlers[event.key]) return;
    event.preventDefault();
    keyHandlers[event.key]();
  }

  const renderControl = (controlProps) => (
    <>
      {selectedTags.map((tag) => (
        <Chip
          key={tag.name}
          isSelected
          trailingIcon={mdiClose}
          aria-label={`Remove ${tag.name}`}
          className={styles.selectedTag}
          onClick={() => selection.removeTag(tag)}
        >
          {tag.name}
        </Chip>
      ))}
      <input
        {...controlProps}
        role="combobox"
        aria-autocomplete="list"
        aria-expanded={Boolean(activeOption)}
        aria-controls={listId}
        aria-activedescendant={activeOption ? `${listId}-${activeIndex}` : undefined}
        autoComplete="off"
        placeholder="Search or add a tag"
        className={styles.input}
        value={query}
        onChange={handleChange}
        onKeyDown={handleKeyDown}
        onClick={() => setListOpen(true)}
        onBlur={() => setListOpen(false)}
      />
      {/* Preventing the default of mousedown keeps the focus in the input. */}
      <ul
        ref={listRef}
        id={listId}
        role="listbox"
        aria-label="Suggestions"
        hidden={!activeOption}
        className={styles.options}
        onMouseDown={(event) => event.preventDefault()}
      >
        {options.map((tag, index) => (
          <li
            key={tag.name}
            id={`${listId}-${index}`}
            role="option"
            aria-selected={index === activeIndex}
            className={styles.option}
            onMouseMove={() => setActiveIndex(index)}
            onClick={() => selectOption(tag)}
          >
            <Icon path={tag.id ? mdiPound : mdiPlus} size={16} />
            <span className="truncated">{tag.id ? tag.name : `Add “${tag.name}”`}</span>
          </li>
        ))}
      </ul>
    </>
  );

  return <Field label="Tags" error={error} renderControl={renderControl} />;
}
