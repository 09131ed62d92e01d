@font-face {
  font-family: Geologica;
  font-display: swap;
  src: url('fonts/Geologica-Regular.ttf');
}
@font-face {
  font-family: Geologica;
  font-display: swap;
  font-weight: 600;
  src: url('fonts/Geologica-SemiBold.ttf');
}
:root {
  --background: #ffffff;
  --surface: #f1f3f2;
  --border: #dadfdc;
  --text: #16201b;
  --secondary: #56615b;
  --accent: #12684a;
  --on-accent: #ffffff;
  --warning: #7a4b0c;
  --warning-surface: #fcefd8;
  --danger: #b02f43;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #181b1a;
    --surface: #242827;
    --border: #333836;
    --text: #f1f4f2;
    --secondary: #a9b1ad;
    --accent: #8bddb0;
    --on-accent: #0c1f16;
    --warning: #f0c27b;
    --warning-surface: #3a2f1c;
    --danger: #f0939b;
  }
}
* { box-sizing: border-box; margin: 0; }
body { background: var(--background); color: var(--text); font: 16px/22px Geologica, system-ui, sans-serif; }
main { max-width: 440px; margin: 0 auto; padding: 16px 20px 32px; }
header { display: flex; align-items: center; justify-content: space-between; margin-bottom: 20px; }
h1 { margin-bottom: 4px; font-size: 22px; font-weight: 600; line-height: 28px; }
h2 { font-size: 16px; font-weight: 600; }
form { display: grid; gap: 12px; margin-top: 16px; }
section { display: grid; gap: 8px; margin-top: 24px; padding-top: 24px; border-top: 1px solid var(--border); }
label { display: block; margin-bottom: 4px; font-size: 14px; line-height: 20px; }
input {
  width: 100%;
  height: 58px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}
input::placeholder { color: var(--secondary); }
input[aria-invalid] { border-color: var(--danger); }
button { border: 0; color: inherit; font: inherit; cursor: pointer; }
button:active, a:active { opacity: 0.8; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 1px; }
.brand { color: var(--accent); font-size: 22px; font-weight: 600; }
.badge { padding: 4px 12px; border-radius: 12px; background: var(--warning-surface); color: var(--warning); font-size: 12px; line-height: 16px; }
.card {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  height: 132px;
  margin-bottom: 20px;
  padding: 20px;
  border-radius: 20px;
  background:
    radial-gradient(circle at 96% 0, #8bddb033 88px, transparent 89px),
    radial-gradient(circle at 72% 0, #8bddb01a 64px, transparent 65px), #12684a;
  color: #ffffff;
  font-size: 20px;
  letter-spacing: 1px;
}
.chip { width: 40px; height: 30px; border-radius: 7px; background: #f0c27b; }
.row { display: grid; grid-template-columns: 1fr 1fr; gap: 12px; }
.secondary, .error { color: var(--secondary); font-size: 14px; line-height: 20px; }
.error { margin-top: 4px; color: var(--danger); }
.caption { color: var(--secondary); font-size: 12px; line-height: 16px; text-align: center; }
.primary, .link { display: grid; place-items: center; font-weight: 600; text-decoration: none; }
.primary { min-height: 56px; margin-top: 8px; border-radius: 20px; background: var(--accent); color: var(--on-accent); }
a.primary { margin-top: 24px; }
.link { min-height: 44px; color: var(--accent); }
.test-card { display: grid; padding: 10px 16px; border-radius: 16px; background: var(--surface); text-align: left; }
.test-card strong { font-weight: 600; }
.test-card span { font-size: 14px; line-height: 20px; }
.test-card.accent span { color: var(--accent); }
.test-card.warning span { color: var(--warning); }
.test-card.danger span { color: var(--danger); }
@media (max-height: 640px) {
  .card { display: none; }
}
