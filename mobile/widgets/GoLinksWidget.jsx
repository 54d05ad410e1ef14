// These components become Android views without a React renderer, so they cannot use hooks.
import { FONT_SIZES, MAX_SUGGESTED_LINKS, RADII, SPACING } from '@hopword/core';
import { FlexWidget, TextWidget } from 'react-native-android-widget';
import { WidgetIcon } from './WidgetIcon';

const GAP = 6;
const TILE_SIZE = 28;
const ACTION_COLUMN_WIDTH = 122;
// Below this height, three rows are too small to tap.
const MIN_HEIGHT_FOR_SUGGESTIONS = 150;
const MIN_WIDTH_FOR_TILES = 300;

function getLinkProps(url, accessibilityLabel) {
  return { clickAction: 'OPEN_URI', clickActionData: { uri: url }, accessibilityLabel };
}

function Label(props) {
  return <TextWidget maxLines={1} truncate="END" {...props} />;
}

function ActionButton({ name, content, colors }) {
  const styles = createStyles(colors);
  const { label, url } = content[name];
  const isSearch = name === 'search';
  return (
    <FlexWidget {...getLinkProps(url, label)} style={isSearch ? styles.field : styles.button}>
      <WidgetIcon name={name} color={colors.accentText} />
      <Label text={label} style={isSearch ? styles.placeholder : styles.label} />
    </FlexWidget>
  );
}

/** Its two lines fill the card, so a larger font scale would clip the second. */
function Suggestion({ suggestion, hasTile, styles }) {
  const { label, title, letter, color, url } = suggestion;
  return (
    <FlexWidget {...getLinkProps(url, `Open ${label}, ${title}`)} style={styles.card}>
      {hasTile && (
        <FlexWidget style={{ ...styles.tile, backgroundColor: color }}>
          <TextWidget text={letter} allowFontScaling={false} style={styles.letter} />
        </FlexWidget>
      )}
      <FlexWidget style={styles.cardText}>
        <Label text={label} allowFontScaling={false} style={styles.keyword} />
        <Label text={title} allowFontScaling={false} style={styles.caption} />
      </FlexWidget>
    </FlexWidget>
  );
}

function SuggestionColumn({ content: { suggestions, hint }, ...props }) {
  const { column, hintArea, hintText } = props.styles;
  return (
    <FlexWidget style={column}>
      {suggestions.map((suggestion) => (
        <Suggestion key={suggestion.id} suggestion={suggestion} {...props} />
      ))}
      {hint && (
        <FlexWidget style={{ ...hintArea, flex: MAX_SUGGESTED_LINKS - suggestions.length }}>
          <TextWidget text={hint} style={hintText} />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

function SignedOutMessage({ styles }) {
  const message = 'Open the app to sign in';
  return (
    <FlexWidget clickAction="OPEN_APP" accessibilityLabel={message} style={styles.signedOut}>
      <TextWidget text="Hopword" style={styles.appName} />
      <TextWidget text={message} style={styles.placeholder} />
    </FlexWidget>
  );
}

/** `content` is widget.json, or null while signed out. `size` is in dp. */
export function GoLinksWidget({ content, colors, size }) {
  const styles = createStyles(colors);
  if (!content) return <SignedOutMessage styles={styles} />;

  const [searchField, ...filterButtons] = ['search', 'recent', 'favorites'].map((name) => (
    <ActionButton key={name} name={name} content={content} colors={colors} />
  ));
  const hasSuggestionColumn = content.hint || content.suggestions.length > 0;
  if (!hasSuggestionColumn || size.height < MIN_HEIGHT_FOR_SUGGESTIONS) {
    return (
      <FlexWidget style={styles.root}>
        {searchField}
        <FlexWidget style={styles.row}>
          {filterButtons.map((button) => (
            <FlexWidget key={button.key} style={styles.column}>
              {button}
            </FlexWidget>
          ))}
        </FlexWidget>
      </FlexWidget>
    );
  }
  return (
    <FlexWidget style={{ ...styles.root, flexDirection: 'row' }}>
      <FlexWidget style={styles.actionColumn}>
        {searchField}
        {filterButtons}
      </FlexWidget>
      <SuggestionColumn
        content={content}
        hasTile={size.width >= MIN_WIDTH_FOR_TILES}
        styles={styles}
      />
    </FlexWidget>
  );
}

// `flex` is a LinearLayout weight, which shares space equally only between children of size 0.
function createStyles(colors) {
  const regular = { fontFamily: 'Figtree_400Regular', color: colors.secondaryText };
  const semibold = {
    fontFamily: 'Figtree_600SemiBold',
    fontWeight: '600',
    color: colors.primaryText,
  };
  const centered = { alignItems: 'center', justifyContent: 'center' };
  const root = {
    width: 'match_parent',
    height: 'match_parent',
    padding: SPACING.sm,
    flexGap: GAP,
    borderRadius: RADII.xl,
    backgroundColor: colors.sheetBackground,
  };
  const row = { flex: 1, width: 'match_parent', height: 0, flexDirection: 'row', flexGap: GAP };
  const cell = {
    ...row,
    alignItems: 'center',
    flexGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.md,
  };
  return {
    root,
    row,
    signedOut: { ...root, ...centered },
    column: { flex: 1, width: 0, height: 'match_parent', flexGap: GAP },
    actionColumn: { width: ACTION_COLUMN_WIDTH, height: 'match_parent', flexGap: GAP },
    field: { ...cell, backgroundColor: colors.controlBackground },
    button: { ...cell, paddingRight: 0, backgroundColor: colors.accentFill },
    card: {
      ...cell,
      paddingHorizontal: SPACING.sm,
      borderWidth: 1,
      borderColor: colors.cardBorder,
      backgroundColor: colors.cardBackground,
    },
    hintArea: { ...cell, ...centered },
    hintText: { ...regular, fontSize: FONT_SIZES.label, textAlign: 'center' },
    cardText: { flex: 1, width: 0 },
    tile: { ...centered, width: TILE_SIZE, height: TILE_SIZE, borderRadius: RADII.sm },
    letter: { ...semibold, fontSize: FONT_SIZES.caption, color: colors.onAccentText },
    appName: { ...semibold, fontSize: FONT_SIZES.heading },
    label: { ...semibold, fontSize: FONT_SIZES.body },
    keyword: { ...semibold, fontSize: FONT_SIZES.caption },
    placeholder: { ...regular, fontSize: FONT_SIZES.body },
    caption: { ...regular, fontSize: FONT_SIZES.label },
  };
}
