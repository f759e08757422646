:root {
  --header: #15803d;
  --accent: #15803d;
  --tint: #dcfce7;
  --background: #f8fafc;
  --surface: #ffffff;
  --text: #111827;
  --secondary: #5b6472;
  --border: #e5e7eb;
  --input-border: #8b94a1;
  --danger: #b91c1c;
  --danger-tint: #fef2f2;
  --danger-fill: #b91c1c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --header: #1f2937;
    --accent: #4ade80;
    --tint: #14532d;
    --background: #111827;
    --surface: #1f2937;
    --text: #f9fafb;
    --secondary: #a8b0bd;
    --border: #374151;
    --input-border: #6b7280;
    --danger: #fca5a5;
    --danger-tint: #450a0a;
  }
}

* { box-sizing: border-box; margin: 0; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }

body { background: var(--background); color: var(--text); font: 1rem/1.5 Inter, system-ui, sans-serif; }
header { background: var(--header); color: white; }
main, .brand { max-width: 32rem; margin: auto; }
main { display: grid; gap: 16px; padding: 24px 16px 40px; }
h1 { font-size: 1.5rem; line-height: 1.25; }
h2 { font-size: 1rem; }
p, ul { color: var(--secondary); }
ul { display: grid; gap: 4px; padding-left: 20px; }

.brand { display: flex; align-items: center; gap: 12px; height: 56px; padding: 0 16px; font-size: 1.125rem; font-weight: 700; }
.group { display: grid; gap: 6px; }
.card { display: grid; gap: 16px; padding: 16px; border: 1px solid var(--border); border-radius: 14px; background: var(--surface); }
.note { font-size: 0.875rem; }
.field-error { color: var(--danger); font-size: 0.875rem; }
.form-error { padding: 12px; border-radius: 12px; background: var(--danger-tint); color: var(--danger); }

label[for] { font-size: 0.875rem; font-weight: 600; }
.text-input { width: 100%; min-height: 48px; padding: 0 12px; border: 1px solid var(--input-border); border-radius: 12px; background: var(--surface); color: inherit; font: inherit; }
.text-input[aria-invalid] { border-color: var(--danger); }
.checkbox { display: flex; align-items: center; gap: 12px; min-height: 44px; cursor: pointer; }
.checkbox input { flex: none; width: 22px; height: 22px; accent-color: var(--danger-fill); }

button { min-height: 48px; border: 0; border-radius: 12px; background: var(--danger-fill); color: white; font: inherit; font-weight: 600; cursor: pointer; }
button:hover, button:active { filter: brightness(0.9); }

.result { justify-items: center; padding: 40px 24px; text-align: center; }
.result svg { padding: 16px; border-radius: 18px; background: var(--tint); color: var(--accent); }
