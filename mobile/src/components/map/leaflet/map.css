/* The colour variables come from styles/colors.js, through LeafletMap. */
.place-map,
.place-map > .leaflet-container {
  position: absolute;
  /* Not `inset`, which the web view of an old Android phone lacks. */
  top: 0;
  left: 0;
  width: 100%;
  height: 100%;
  z-index: 0;
}
.place-map > .leaflet-container {
  background: var(--land);
  font-family: -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
}
.place-map-grid {
  background-image:
    linear-gradient(var(--land-line) 1px, transparent 1px),
    linear-gradient(90deg, var(--land-line) 1px, transparent 1px);
  background-size: 25% 25%;
}
.place-map-label {
  position: absolute;
  top: 5px;
  transform: translateX(-50%);
  white-space: nowrap;
  font-size: 11px;
  line-height: 14px;
  color: var(--body);
  -webkit-text-stroke: 3px var(--land);
  paint-order: stroke;
}
.place-map-landmark {
  color: var(--success);
}
.place-map-landmark::before {
  content: '';
  position: absolute;
  top: -8px;
  left: calc(50% - 3px);
  width: 6px;
  height: 6px;
  transform: rotate(45deg);
  background: currentcolor;
}
.place-map-town {
  font-size: 13px;
  font-weight: 600;
  color: var(--muted);
}
.place-map-centre {
  position: absolute;
  box-sizing: border-box;
  width: 18px;
  height: 18px;
  margin: -9px;
  border: 3px solid var(--white);
  border-radius: 50%;
  background: var(--link);
  box-shadow: 0 1px 4px rgb(0 0 0 / 35%);
}
.place-map-point {
  position: absolute;
  top: -38px;
  left: -20px;
  width: 40px;
  height: 40px;
  filter: drop-shadow(0 2px 2px rgb(0 0 0 / 30%));
}
.place-map-point path {
  fill: var(--ink);
  stroke: var(--white);
  stroke-width: 5;
}
.place-map-point circle {
  fill: var(--white);
}
.place-map-pin {
  position: absolute;
  min-width: 44px;
  height: 44px;
  padding: 0;
  transform: translate(-50%, -50%);
  border: 0;
  background: none;
  cursor: pointer;
  pointer-events: auto;
}
.place-map-pin span {
  display: block;
  padding: 4px 9px;
  border: 1.5px solid var(--white);
  border-radius: 20px;
  background: var(--ink);
  box-shadow: 0 2px 5px rgb(0 0 0 / 25%);
  white-space: nowrap;
  font-size: 12px;
  font-weight: 700;
  line-height: 16px;
  color: var(--white);
}
.place-map-pin[aria-pressed='true'] span {
  background: var(--pay);
}
.place-map-credits {
  position: absolute;
  right: 0;
  bottom: 0;
  max-width: calc(100% - 110px);
  padding: 2px 10px 3px 6px;
  border-top-left-radius: 6px;
  background: var(--land);
  font: 9px/11px sans-serif;
  color: var(--muted);
  text-align: right;
  white-space: pre-line;
  pointer-events: none;
}
.place-map-zoom {
  position: absolute;
  top: 12px;
  right: 12px;
  display: grid;
  gap: 1px;
  overflow: hidden;
  border-radius: 14px;
  background: var(--hairline);
  box-shadow: 0 1px 6px rgb(0 0 0 / 20%);
}
.place-map-zoom button {
  width: 44px;
  height: 44px;
  border: 0;
  background: var(--white);
  font-size: 22px;
  color: var(--ink);
  cursor: pointer;
}
.place-map button:active {
  opacity: 0.7;
}
.place-map .leaflet-control-scale-line {
  margin: 0 0 4px 6px;
  border-width: 0 1.5px 1.5px;
  border-color: var(--body);
  background: var(--land);
  text-shadow: none;
  font-size: 11px;
  color: var(--body);
}
