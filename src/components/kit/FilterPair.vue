<template>
  <div class="filters"><slot /></div>
</template>

<style scoped>
.filters {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(8rem, 100%), 1fr));
  gap: 0.5rem;
  width: min(32rem, 100%);
}
</style>
