import { useState, type ReactElement } from 'react';
import { listCitations, type Citation, type Message } from '../../chat';
import { attachments, messages } from '../../database/schema/chat';
import { Card, Chip, ChipRow, Hint, Sheet, Text } from '../../design';
import { useActionRunner, useLiveQuery, useServices } from '../../state';

const HOST_PATTERN = /^https?:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#]+)/i;

/** The pages and web results that were in the prompt of `reply`. */
export function ReplySources({ reply }: { reply: Message }): ReactElement | null {
  const { device } = useServices();
  const runAction = useActionRunner();
  const [openCitation, setOpenCitation] = useState<Citation | null>(null);
  const { data: citations = [] } = useLiveQuery(
    ['citations', reply.id],
    [attachments, messages],
    database => listCitations(database, reply.id)
  );
  const webResults = reply.webResults ?? [];
  if (citations.length + webResults.length === 0) return null;

  const hasOneDocument = citations.every(
    citation => citation.attachmentId === citations[0].attachmentId
  );
  return (
    <ChipRow>
      {citations.map(citation => (
        <Chip
          key={`${citation.attachmentId}/${citation.pageNumber}`}
          icon="file-document-outline"
          label={
            hasOneDocument
              ? `Page ${citation.pageNumber}`
              : `Page ${citation.pageNumber} · ${citation.documentName}`
          }
          onPress={() => setOpenCitation(citation)}
        />
      ))}
      {webResults.map(({ url }, index) => (
        <Chip
          key={index}
          icon="web"
          label={HOST_PATTERN.exec(url)?.[1] ?? url}
          onPress={() => runAction(() => device.openUrl(url))}
        />
      ))}
      {openCitation && (
        <Sheet title={`Page ${openCitation.pageNumber}`} onClose={() => setOpenCitation(null)}>
          <Hint>{openCitation.documentName}</Hint>
          {openCitation.passages.map((passage, index) => (
            <Card key={index}>
              <Text selectable>{passage}</Text>
            </Card>
          ))}
        </Sheet>
      )}
    </ChipRow>
  );
}
