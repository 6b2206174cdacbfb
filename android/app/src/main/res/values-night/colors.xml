<resources>
  <color name="paper">#16120B</color>
  <color name="link">#FFCB57</color>
</resources>
