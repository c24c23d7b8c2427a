import {isEqual, omit} from 'es-toolkit';
import {Children, isValidElement, memo, type ReactNode} from 'react';
import {View, type CellRendererProps} from 'react-native';

type Props = CellRendererProps<unknown>;

/** The library wraps the same press handler anew on each render. */
const contentOf = ({children}: Props): unknown[] =>
  Children.toArray(children)
    .filter(isValidElement<{onMessagePress?: unknown}>)
    .map(({props}) => omit(props, ['onMessagePress']));

/** The library copies every message on each render, which would redraw the whole thread. */
export const MessageCell = memo(
  function MessageCell({
    children,
    style,
    onLayout,
    onFocusCapture,
  }: Props): ReactNode {
    return <View {...{style, onLayout, onFocusCapture}}>{children}</View>;
  },
  (before, after) => isEqual(contentOf(before), contentOf(after)),
);
