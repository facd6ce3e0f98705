.preview {
  display: flex;
  flex: 1;
  align-items: flex-start;
  justify-content: safe center;
  gap: 56px;
  padding: 16px;
  overflow: auto;
  background: #0c0a24;
  color: #fff;
  font: 15px/1.4 'Nunito-SemiBold';
}

.preview > * {
  margin-block: auto;
}

.preview iframe {
  flex: none;
  width: 390px;
  height: clamp(568px, 100vh - 52px, 844px);
  border: 10px solid #2e2a5c;
  border-radius: 48px;
}

.preview aside {
  display: grid;
  gap: 8px;
  width: 300px;
}

.preview h1 {
  margin: 0;
  font: 30px 'Fredoka-SemiBold';
}

.preview p,
.preview small {
  display: block;
  margin: 0;
  color: #b9b4e6;
}

.preview button {
  padding: 10px 16px;
  border: 0;
  border-radius: 16px;
  background: #272359;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}

.preview button:hover {
  background: #37317a;
}

.preview button::first-letter {
  text-transform: uppercase;
}

.preview [role='alert'] {
  color: #ff8a8a;
}
