import { decode } from 'html-entities';
import type { MarkedToken, Token } from 'marked';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { createThemedStyles, Span, useDialogs } from '../../design';
import { narrowTokens } from '../../markdown';
import { useActionRunner, useServices } from '../../state';

const OPENABLE_URL_PATTERN = /^(https?:\/\/|mailto:)/i;
const LINE_BREAK_TAG_PATTERN = /^<br\s*\/?>$/i;

type Styles = ReturnType<typeof useStyles>;

export function InlineTokens({ tokens }: { tokens: Token[] }): ReactElement {
  return <>{renderTokens(tokens, useStyles())}</>;
}

function renderTokens(tokens: Token[], styles: Styles): ReactNode {
  return narrowTokens(tokens).map((token, index) => (
    <Fragment key={index}>{renderToken(token, styles)}</Fragment>
  ));
}

function renderToken(token: MarkedToken, styles: Styles): ReactNode {
  switch (token.type) {
    case 'text':
      return token.tokens
        ? renderTokens(token.tokens, styles)
        : decode(token.text, { scope: 'strict' });
    case 'strong':
      return <Span font="semibold">{renderTokens(token.tokens, styles)}</Span>;
    case 'em':
      return <Span font="italic">{renderTokens(token.tokens, styles)}</Span>;
    case 'del':
      return <Span style={styles.deleted}>{renderTokens(token.tokens, styles)}</Span>;
    case 'codespan':
      return (
        <Span font="mono" style={styles.code}>
          {token.text}
        </Span>
      );
    case 'link':
      return <Link url={token.href}>{renderTokens(token.tokens, styles)}</Link>;
    case 'image':
      // Loading it would tell a server about the conversation.
      return <Link url={token.href}>{token.text || 'Image'}</Link>;
    case 'br':
      return '\n';
    case 'html':
      return LINE_BREAK_TAG_PATTERN.test(token.text) ? '\n' : token.text;
    case 'escape':
      return token.text;
    default:
      return null;
  }
}

/** A model wrote the link, and its text can differ from its target, so the target is shown first. */
function Link({ url, children }: { url: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { device } = useServices();
  const { confirmAction } = useDialogs();
  const runAction = useActionRunner();
  if (!OPENABLE_URL_PATTERN.test(url)) return children;

  async function confirmAndOpenLink(): Promise<void> {
    if (await confirmAction({ title: 'Open this link?', message: url, confirmLabel: 'Open link' }))
      await device.openUrl(url);
  }
  return (
    <Span
      role="link"
      color="accent"
      style={styles.link}
      onPress={() => runAction(confirmAndOpenLink)}
    >
      {children}
    </Span>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    deleted: { textDecorationLine: 'line-through' },
    link: { textDecorationLine: 'underline' },
    code: { fontSize: 14, backgroundColor: colors.surfaceRaised },
  })
);
