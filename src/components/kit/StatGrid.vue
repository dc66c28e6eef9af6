<template>
  <div class="stats"><slot /></div>
</template>

<style scoped>
.stats {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(8.5rem, 100%), 1fr));
  gap: 1px;
  padding: 1px;
}
</style>
