html {
  background: #07070f;
}

#workbench {
  color: #f0f0f7;
  color-scheme: dark;
  font:
    13px/1.4 system-ui,
    sans-serif;
}
#workbench .panels {
  display: grid;
  gap: 10px;
  align-content: start;
  box-sizing: border-box;
  height: 100%;
  overflow: auto;
}
#workbench section {
  display: grid;
  gap: 8px;
  padding: 12px;
  border: 1px solid #2d2d44;
  border-radius: 12px;
  background: #12121f;
}
#workbench h2 {
  margin: 0;
  font-size: 14px;
}
#workbench p,
#workbench pre,
#workbench small {
  margin: 0;
  color: #b8b8cc;
  white-space: pre-wrap;
}
#workbench a {
  color: #ffb020;
}
#workbench label {
  display: grid;
  gap: 2px;
  color: #b8b8cc;
  font-size: 12px;
}
#workbench summary,
#workbench button {
  cursor: pointer;
}
#workbench input,
#workbench select,
#workbench button {
  min-width: 0;
  padding: 6px 8px;
  border: 0;
  border-radius: 6px;
  background: #2d2d44;
  color: #f0f0f7;
  font: inherit;
}
#workbench .fields {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(115px, 1fr));
  gap: 8px;
  align-items: end;
}
#workbench .buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
#workbench .primary {
  padding: 10px 12px;
  background: #ffb020;
  color: #1a1200;
  font-weight: 700;
}
#workbench .notification {
  display: grid;
  width: 100%;
  margin-top: 6px;
  text-align: left;
}

.date-picker {
  padding: 12px;
  border: 1.5px solid;
  border-radius: 10px;
  background: none;
  font:
    16px Inter-400,
    sans-serif;
}

@media (max-width: 859px) {
  #workbench .handle {
    position: fixed;
    z-index: 10001;
    top: 0;
    left: 50%;
    padding: 0 10px;
    transform: translateX(-50%);
    border-radius: 0 0 8px 8px;
    background: #5646d6;
    font-size: 10px;
    white-space: nowrap;
  }
  #workbench .handle.inviting {
    padding: 8px 14px;
    font-size: 14px;
  }
  #workbench .panels {
    display: none;
  }
  #workbench.unfolded .panels {
    display: grid;
    position: fixed;
    z-index: 10000;
    inset: 0;
    padding: 44px 10px 10px;
    background: #07070f;
  }
}

@media (min-width: 860px) {
  html {
    overflow: hidden;
  }
  /* The body is the phone. Its transform keeps the app's sheets, which are fixed, inside it. */
  html body {
    width: 390px;
    height: min(844px, 100% - 24px);
    margin: max(12px, 50vh - 422px) 0 0 calc(50% - 418px);
    overflow: visible;
    transform: translateZ(0);
    border-radius: 4px;
    box-shadow: 0 0 0 6px #2d2d44;
  }
  #root {
    overflow: hidden;
  }
  #workbench {
    position: absolute;
    top: 0;
    left: 416px;
    width: 420px;
    height: 100%;
  }
  #workbench .handle {
    display: none;
  }
}
