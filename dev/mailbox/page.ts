export type ReceivedMail = {
  to: string;
  subject: string;
  text: string;
  /** The first web address in the text. */
  link: string;
};

const STYLE = `
  body { max-width: 44rem; margin: 2rem auto; padding: 0 1rem; font: 15px system-ui; }
  article { margin: 1rem 0; padding: 0 1rem; border: 1px solid GrayText; border-radius: 12px; }
  pre { white-space: pre-wrap; overflow-wrap: anywhere; }`;

function asText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function article({ to, subject, text, link }: ReceivedMail): string {
  return `<article>
    <h2>${asText(subject)}</h2>
    <p>To ${asText(to)}${link && ` · <a href="${asText(link)}" target="_blank">Open the link</a>`}</p>
    <pre>${asText(text)}</pre>
  </article>`;
}

export function mailboxPage(mails: ReceivedMail[]): string {
  return `<!doctype html>
    <html lang="en">
    <meta name="viewport" content="width=device-width">
    <meta name="color-scheme" content="dark">
    <meta http-equiv="refresh" content="5">
    <title>Sidejudge mailbox</title>
    <style>${STYLE}</style>
    <h1>Mailbox</h1>
    ${mails.toReversed().map(article).join("") || "<p>No mail yet. Ask the app for a sign-in link.</p>"}`;
}
