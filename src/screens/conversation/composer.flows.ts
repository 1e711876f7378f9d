import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/components/ui/haptics';
import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

import { getExcessLength } from './message-length';
import { useThread } from './thread.context';

const REPEATED_TAP_INTERVAL_MS = 600;

interface ComposerFlows {
  text: string;
  /** The number of characters over the limit, or 0. */
  excessLength: number;
  changeText: (text: string) => void;
  appendText: (addition: string) => void;
  sendText: () => void;
  /** The record button replaces Send, so this ignores the taps that quickly follow a send. */
  requestRecording: () => void;
}

export function useComposerFlows(onRecord: () => void): ComposerFlows {
  const { t } = useTranslation();
  const { device, toasts } = useApplication();
  const { drafts } = useSession();
  const { conversationId, composer$, sendMessage } = useThread();
  const [text, setText] = useState(() => drafts.readDraft(conversationId));

  useEffect(() => () => drafts.publishDraft(conversationId), [drafts, conversationId]);

  function changeText(nextText: string): void {
    drafts.writeDraft(conversationId, nextText);
    setText(nextText);
  }

  function appendText(addition: string): void {
    changeText(`${drafts.readDraft(conversationId).trimEnd()} ${addition}`.trimStart());
  }

  function sendText(): void {
    // Unlike `text`, the stored draft is cleared synchronously, so a repeated tap finds it empty.
    const body = drafts.readDraft(conversationId).trim();
    if (body === '' || getExcessLength(body) > 0) return;
    changeText('');
    playHaptic('impact');
    sendMessage({ kind: 'text', body }).catch((error: unknown) => {
      changeText(`${body}\n${drafts.readDraft(conversationId)}`.trim());
      device.crashReporter.recordError(error);
      toasts.showToast(t('chat.saveFailed'));
    });
  }

  function requestRecording(): void {
    const isRepeatedTap =
      Date.now() - composer$.sendRequestedAtMs.peek() < REPEATED_TAP_INTERVAL_MS;
    if (isRepeatedTap) composer$.sendRequestedAtMs.set(Date.now());
    else onRecord();
  }

  const excessLength = getExcessLength(text);
  return { text, excessLength, changeText, appendText, sendText, requestRecording };
}
