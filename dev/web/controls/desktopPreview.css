.desktop-preview {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: radial-gradient(circle at 35% 40%, #22372a, #11140f 70%);
  color: #e8dfd0;
  font: 14px/20px PublicSans-Regular;

  iframe {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 44px);
    border: 10px solid #060705;
    border-radius: 30px;
    box-shadow:
      0 0 0 1px #4a4f40,
      0 24px 60px #000a;
  }
  aside {
    box-sizing: border-box;
    width: 480px;
    max-height: 100vh;
    overflow-y: auto;
    padding: 20px 0;
    scrollbar-width: thin;
  }
  h1 {
    margin: 0 0 4px;
    font: 26px/32px Bitter-Bold;
  }
  h2 {
    margin: 18px 0 8px;
    color: #d4b896;
    font: 13px PublicSans-Bold;
    letter-spacing: 1px;
    text-transform: uppercase;
  }
  p,
  small {
    margin: 0;
    color: #c9beb0;
    font: 13px/19px PublicSans-Regular;
  }
  section {
    display: grid;
    gap: 8px;
    padding: 14px;
    border-radius: 10px;
    background: #2a2f22;
  }
  button,
  select {
    padding: 6px 10px;
    border: 1px solid #4a4f40;
    border-radius: 8px;
    background: #343a2c;
    color: inherit;
    font: 13px/18px PublicSans-SemiBold;
    cursor: pointer;
  }
  button[aria-pressed='true'] {
    border-color: #9db88a;
    background: #4a6741;
    color: #fff;
  }
  summary {
    cursor: pointer;
  }
  pre {
    font: inherit;
    white-space: pre-wrap;
  }
  .control {
    display: grid;
    grid-template-columns: 72px 1fr;
    align-items: baseline;
  }
  .options {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }
  .login {
    display: flex;
    justify-content: space-between;
  }
}
