/** The tokens of LOOK.md. */
export const STYLESHEET = `
@font-face { font-family: "DM Sans"; src: url(DMSans-Regular.ttf); }
@font-face { font-family: "DM Sans"; font-weight: 700; src: url(DMSans-Bold.ttf); }
@font-face { font-family: Fraunces; font-weight: 700; src: url(Fraunces-Bold.ttf); }

:root {
  color-scheme: light dark;
  --ground-top: #f8e3e6; --ground: #fbf6f5; --card: #fff; --raised: #fff; --input: #f3ebec; --border: #2a1c2317;
  --text: #2a1c23; --second: #66555d; --accent: #be2233; --wash: #e6394612; --thread: #e63946; --moon: #e0a526;
  --serif: Fraunces, Georgia, serif;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    --ground-top: #33202d; --ground: #151318; --card: #222026; --raised: #2b2831; --input: #2a2731; --border: #ffffff14;
    --text: #f5f0f1; --second: #a89ba0; --accent: #ff6b76; --wash: #e639461f; --moon: #ffd166;
  }
}

* { box-sizing: border-box; margin: 0; }
body {
  min-height: 100vh; padding-bottom: 56px; color: var(--text); overflow-wrap: anywhere;
  background: linear-gradient(var(--ground-top), var(--ground) 640px) var(--ground);
  font: 1rem/1.45 "DM Sans", system-ui, sans-serif;
}
main, .masthead, footer { max-width: 720px; margin: 0 auto; padding: 0 20px; }
a { color: inherit; text-decoration: none; }
a:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
h1 { font: 700 clamp(2rem, 7vw, 2.75rem)/1.15 var(--serif); }
.eyebrow, .day { color: var(--second); font-size: 0.72rem; font-weight: 700; letter-spacing: 0.12em; text-transform: uppercase; }
.quiet, .note { color: var(--second); font-size: 0.875rem; }
.note { margin: 12px 0; text-align: center; }
.text { white-space: pre-wrap; }
.card { border: 1px solid var(--border); border-radius: 20px; background: var(--card); box-shadow: 0 2px 12px #7a34480d; break-inside: avoid; }
.month, .year { margin: 36px 0 16px; font: 700 1.5rem/1.2 var(--serif); }
.day { margin: 32px 0 14px; text-align: center; }

.moon { fill: var(--moon); }
.thread { fill: none; stroke: var(--thread); stroke-width: 2; stroke-linecap: round; }
.knot { width: 104px; }
.crescent { width: 56px; }
.mark { display: block; width: 100%; max-width: 760px; height: 280px; margin: 0 auto 12px; mask: linear-gradient(90deg, #0000, #000 12% 88%, #0000); }

.cover { padding-top: 24px; text-align: center; }
.cover h1 { margin: 8px 20px; font-size: clamp(2.6rem, 11vw, 4.5rem); }
.cover i { color: var(--accent); font-style: normal; }
.together { margin: 0 20px; color: var(--second); font-size: 1.06rem; }
.together b { color: var(--text); }
main > .eyebrow { margin: 44px 0 12px; }
.collections { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(45%, 200px), 1fr)); gap: 14px; }
.collection { display: flex; flex-direction: column; overflow: hidden; transition: translate 0.2s; }
.collection:hover { translate: 0 -3px; }
.collection b { padding: 14px 16px 0; }
.collection .quiet { padding: 0 16px 14px; }
.picture { position: relative; display: grid; place-items: center; aspect-ratio: 4 / 3; background: var(--wash); }
.picture img { position: absolute; width: 100%; height: 100%; object-fit: cover; }
@media (max-width: 660px) {
  .collection:last-child:nth-child(odd) { grid-column: 1 / -1; }
  .collection:last-child:nth-child(odd) .picture { aspect-ratio: 8 / 3; }
}
footer { margin-top: 64px; text-align: center; }

.masthead { padding-block: 16px; text-align: center; }
.back { display: block; width: fit-content; margin-bottom: 20px; padding: 10px 0; color: var(--accent); font: 700 1.06rem/1.4 var(--serif); }
.pills { display: flex; flex-wrap: wrap; gap: 8px; }
.pills a { min-width: 80px; padding: 11px 16px; border: 1px solid var(--border); border-radius: 99px; background: var(--card); font-size: 0.875rem; font-weight: 700; text-align: center; }
.pills a:hover { color: var(--accent); }
.pager { justify-content: center; }
.pager:last-child { margin-top: 36px; }

.media { display: block; overflow: hidden; width: 100%; height: auto; background: var(--input); }
.media img { display: block; width: 100%; height: 100%; object-fit: cover; }
.missing { padding: 16px; font-size: 0.875rem; font-style: italic; }
.grid { display: grid; grid-template-columns: repeat(3, 1fr); gap: 6px; }
.grid .media { aspect-ratio: 1; border-radius: 10px; }
.audience { flex: none; padding: 3px 10px; border-radius: 99px; background: var(--input); color: var(--second); font-size: 0.75rem; font-weight: 700; }
.audience.partner { background: var(--wash); color: var(--accent); }

.timeline { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; margin-left: 4px; padding-left: 18px; border-left: 2px solid var(--thread); }
.memory { position: relative; display: flex; flex-direction: column; gap: 12px; padding: 20px; }
.memory::before { content: ""; position: absolute; top: 26px; left: -26px; width: 12px; height: 12px; border-radius: 50%; background: var(--moon); }
.memory header { display: flex; align-items: center; justify-content: space-between; gap: 12px; }
.memory .text { font-size: 1.1rem; }
.collage { display: flex; flex-wrap: wrap; gap: 4px; overflow: hidden; border-radius: 14px; }
.collage .media { flex: 1 1 30%; min-width: 0; max-height: 320px; aspect-ratio: 1; }
.collage .media:only-child { max-height: none; aspect-ratio: auto; }
.collage .media:only-child img, .collage video.media:only-child { max-height: 520px; }

.anniversary { display: flex; align-items: center; gap: 16px; margin-top: 12px; padding: 16px 20px; }
.anniversary time { display: grid; flex: none; min-width: 48px; text-align: center; }
.anniversary time b { color: var(--accent); font: 700 2rem/1.1 var(--serif); }
.anniversary div { flex: 1; }
.anniversary h2 { font-size: 1.1rem; }

.bubble {
  position: relative; display: flex; flex-wrap: wrap; align-items: baseline; gap: 4px 10px; width: fit-content;
  max-width: 78%; margin: 5px auto 5px 0; padding: 9px 14px; border-radius: 20px 20px 20px 6px;
  background: var(--raised); box-shadow: 0 0 0 1px var(--border); break-inside: avoid; print-color-adjust: exact;
}
.bubble.own { margin-inline: auto 0; border-radius: 20px 20px 6px; background: linear-gradient(135deg, #d62f3d, #9b2333); box-shadow: none; color: #fff; }
.bubble small { margin-left: auto; font-size: 0.7rem; white-space: nowrap; }
.bubble:not(.own) small { color: var(--second); }
.bubble blockquote { width: 100%; padding-left: 10px; border-left: 2px solid var(--moon); font-size: 0.85rem; }
.bubble:has(.media, audio) { width: 320px; }
.bubble .media, .bubble audio { flex: none; width: calc(100% + 20px); margin: -5px -10px 0; border-radius: 16px; }
.bubble:has(.reactions) { margin-bottom: 22px; }
.reactions { position: absolute; bottom: -16px; left: 12px; padding: 1px 7px; border: 1px solid var(--border); border-radius: 99px; background: var(--card); font-size: 0.85rem; }
.sender { position: absolute; overflow: hidden; width: 1px; height: 1px; clip-path: inset(50%); }

@media print { .back, .pager { display: none; } }
`;
