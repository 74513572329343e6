.sample-mark,
.system-banner {
  position: fixed;
  z-index: 10000;
  color: #1a1e16;
  pointer-events: none;
}

.sample-mark {
  top: 0;
  left: 50%;
  translate: -50%;
  padding: 0 6px;
  border-radius: 0 0 4px 4px;
  background: #c4a882;
  font: 8px/9px PublicSans-Bold;
  letter-spacing: 0.6px;
}
.sample-mark::before {
  content: 'SAMPLE DATA';
}

.system-banner {
  inset: 8px 8px auto;
  max-height: 120px;
  overflow: hidden;
  padding: 10px 14px;
  border-radius: 14px;
  background: #f4f1ea;
  box-shadow: 0 6px 20px #0008;
  font: 14px/19px PublicSans-Regular;
  overflow-wrap: anywhere;
}
.system-banner::before {
  content: attr(data-title);
  display: block;
  font-family: PublicSans-Bold;
}
.system-banner::after {
  content: attr(data-body);
  white-space: pre-line;
}
